export function matchSystemChrome(theme, palette) {
  Object.assign(document.documentElement.style, {
    colorScheme: palette.scheme,
    backgroundColor: palette.page,
  });
}
