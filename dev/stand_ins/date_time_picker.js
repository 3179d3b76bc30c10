export default function BrowserDateTimePicker() {
  return null;
}
