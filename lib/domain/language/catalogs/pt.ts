// Made from locales/pt.po by `npm run messages`. Edit that file, not this one.
export const catalog: Record<string, string> = {};
