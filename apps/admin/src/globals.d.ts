/** The API's origin, or an empty string for the page's own. Set in vite.config.ts. */
declare const __API_URL__: string;
