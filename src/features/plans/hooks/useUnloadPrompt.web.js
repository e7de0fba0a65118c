import { useEffect } from 'react';

/** Has the browser ask before it closes or reloads a page with unsaved changes. */
export function useUnloadPrompt(hasChanges) {
  useEffect(() => {
    if (!hasChanges) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);
}
