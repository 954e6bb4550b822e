export const TEST_LOGIN = 'maria@kreslo.test';
export const STAND_IN_STORE = 'stand_in_store';
export const DEV_MASTER_KEY = 'de'.repeat(32);

export const FIXED_TRANSCRIPT = {
  ru: 'Это надиктованная заметка из тестовой сборки.',
  en: 'This is a dictated note from the development build.',
};
