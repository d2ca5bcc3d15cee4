export { EditPublication, NewPublication } from './editor/PublicationEditor';
export { PublishedList, PublishedStart } from './PublishedList';
export { RollUpPage } from './rollUp/RollUpPage';
