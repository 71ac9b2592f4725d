import type { create } from 'fontkit';

/** pdfkit accepts a parsed fontkit font, which `@types/pdfkit` does not declare. */
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      registerFont(name: string, font: ReturnType<typeof create>): this;
    }
  }
}
