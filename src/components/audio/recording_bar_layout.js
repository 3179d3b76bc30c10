export default function RecordingBarLayout({children}) {
  return children;
}
