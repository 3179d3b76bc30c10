export default function BrowserPdfView() {
  return null;
}
