export default function FakePdfView() {
  return null;
}
