/** Names the browser's tab and history entry while the screen is in front. A phone has neither. */
export function usePageTitle(_title: string | undefined): void {}
