export interface ShareSheet {
  /** Resolves when the sheet closes; the platforms do not report whether anything was shared. */
  shareFile(uri: string, mimeType: 'image/jpeg' | 'application/pdf'): Promise<void>;
  shareText(text: string): Promise<void>;
}
