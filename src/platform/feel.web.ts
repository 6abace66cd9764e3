/** A browser can only buzz, which would rattle a music stand. */
export function feel(): void {}
