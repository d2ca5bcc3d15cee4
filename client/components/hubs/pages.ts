export { HubPage } from './HubPage';
export { NewHubPage } from './NewHubPage';
export { NewPostPage } from './NewPostPage';
export { PostPage } from './PostPage';
