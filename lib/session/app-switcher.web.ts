/** Tab switchers show a picture of a page as it was when it was left. */
export async function hideFromAppSwitcher() {
  document.addEventListener('visibilitychange', () => {
    document.body.style.opacity = document.hidden ? '0' : '';
  });
}
