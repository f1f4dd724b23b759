// An installed app was served by nobody. See page.web.js.
export const pageOrigin = "";
export const servingRelay = "";
