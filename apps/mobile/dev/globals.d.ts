/** Defined in vite.config.mts. */
declare const API_PORT: number;

declare module '*.css';
