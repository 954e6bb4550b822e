/** A closed tab runs nothing; the server's e-mail covers that time. */
export function syncInBackground() {}
