export default function ChecklistBody() {
  return null;
}
