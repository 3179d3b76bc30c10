export default function BackupReminderBanner() {
  return null;
}
