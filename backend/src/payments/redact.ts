export const withoutCardNumbers = (text: string) => text.replace(/\d(?:[ -]?\d){11,}/g, '[hidden]');
