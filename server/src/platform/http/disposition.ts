import contentDisposition from 'content-disposition';

/** With an ASCII fallback, the true name goes as UTF-8. Browsers misread the Latin-1 that would be sent otherwise. */
export const dispositionOf = (name: string, type: 'attachment' | 'inline' = 'attachment') =>
  contentDisposition(name, { type, fallback: name.replace(/[^ -~]/g, '_') });
