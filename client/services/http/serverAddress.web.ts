export const canChooseServer = false;
export const serverAddress = () => window.location.origin;
export function chooseServer(): void {}
