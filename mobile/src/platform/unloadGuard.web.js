/** Makes the browser ask before it reloads or closes the tab. Returns a function that undoes it. */
export function addUnloadGuard() {
  const requestPrompt = (event) => event.preventDefault();
  window.addEventListener('beforeunload', requestPrompt);
  return () => window.removeEventListener('beforeunload', requestPrompt);
}
