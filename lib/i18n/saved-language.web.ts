const KEY = 'kreslo.language';

export const savedLanguage = {
  read: () => localStorage.getItem(KEY),
  write: (language: string) => localStorage.setItem(KEY, language),
};
