export async function createSampleAttachments() {
  return [
    {
      kind: 'link',
      url: 'https://en.wikipedia.org/wiki/Cellular_respiration',
      title: 'Cellular respiration',
    },
  ];
}
