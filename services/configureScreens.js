// iOS and Android detach inactive tabs by default.
export function configureScreens() {}
