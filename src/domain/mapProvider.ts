export const MAP_TERMS_URL = 'https://yandex.com/legal/maps_termsofuse/';
export const MAP_PRIVACY_POLICY_URL = 'https://yandex.com/legal/confidential/';
