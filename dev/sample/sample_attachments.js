import {createSampleAudio} from './sample_audio';
import {createSampleImage} from './sample_image';
import {createSamplePdf} from './sample_pdf';

function describeFile(fields, content) {
  return {...fields, content, sizeBytes: new Blob([content]).size};
}

export async function createSampleAttachments() {
  return [
    describeFile(
      {kind: 'image', title: 'Slide', extension: 'png', mimeType: 'image/png'},
      await createSampleImage(),
    ),
    describeFile(
      {
        kind: 'pdf',
        title: 'Lecture 4 handout',
        extension: 'pdf',
        mimeType: 'application/pdf',
      },
      createSamplePdf(),
    ),
    describeFile(
      {
        kind: 'audio',
        title: 'Tutorial.wav',
        extension: 'wav',
        mimeType: 'audio/wav',
      },
      createSampleAudio(45000),
    ),
    {
      kind: 'link',
      url: 'https://en.wikipedia.org/wiki/Cellular_respiration',
      title: 'Cellular respiration',
    },
  ];
}
