import {formatChecklistProgress} from './checklist_items';
import {formatCount, formatDuration} from './formatting';
import {normalizeLine} from './names';

function describeNote({title, excerpt}) {
  const lines = excerpt.split('\n').map(normalizeLine).filter(Boolean);
  if (lines.length === 0) {
    return {heading: title || 'Text note', detail: 'No text yet'};
  }
  const [heading, ...detailLines] = title ? [title, ...lines] : lines;
  return {heading, detail: detailLines.join(' ') || 'Text note'};
}

function describeVoiceNote({title, clipCount, durationMs}) {
  return {
    heading: title || 'Voice note',
    detail:
      clipCount === 0
        ? 'No recordings yet'
        : `${formatCount(clipCount, 'recording')} · ${formatDuration(durationMs)}`,
  };
}

function describeChecklist({title, firstItems, itemCount, doneCount}) {
  return {
    heading: title || normalizeLine(firstItems[0]?.text ?? '') || 'Checklist',
    detail:
      itemCount === 0
        ? 'No items yet'
        : formatChecklistProgress(doneCount, itemCount),
  };
}

const DESCRIBERS_BY_TYPE = {
  note: describeNote,
  voice: describeVoiceNote,
  checklist: describeChecklist,
};

/**
 * Returns the two lines of a Page List row, `{heading, detail}`. A page without
 * a title takes its first line as its heading.
 */
export function describePageSummary(summary) {
  const {type, attachmentCount} = summary;
  const {heading, detail} = DESCRIBERS_BY_TYPE[type](summary);
  return {
    heading,
    detail:
      attachmentCount === 0
        ? detail
        : `${detail} · ${formatCount(attachmentCount, 'attachment')}`,
  };
}
