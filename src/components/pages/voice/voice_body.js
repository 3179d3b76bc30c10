export default function VoiceBody() {
  return null;
}
