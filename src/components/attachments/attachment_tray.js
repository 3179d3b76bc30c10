export default function AttachmentTray() {
  return null;
}
