/** No feature test tells whether a browser has a Messages app behind it. */
export const isPhoneBrowser: boolean = /Android|iPhone|iPad/.test(navigator.userAgent);
