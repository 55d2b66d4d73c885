export function setAppearance(preference, pageColour) {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
  document.body.style.background = pageColour;
}
