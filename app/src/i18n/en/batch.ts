export const batch = {
  'batch.undoTitle': 'Undo this?',
  'batch.described': '{{label}}, {{when}}.',
  'batch.undoing': 'Undoing…',
  'batch.finishing': 'Finishing…',
  'batch.undone': { one: 'Undone for {{count}} entry', other: 'Undone for {{count}} entries' },
  'batch.editedSince': {
    one: '{{count}} of these entries has been edited since',
    other: '{{count}} of these entries have been edited since',
  },
  'batch.editedSinceHint': 'Undoing everything would lose those later edits too.',
  'batch.keepEdited': { one: 'Undo all but that one', other: 'Undo all but those {{count}}' },
  'batch.undoAll': 'Undo everything',
  'batch.noRoom':
    'The free logbook has no room to bring these entries back. They are in Recently deleted.',
  'batch.otherLogbook': 'Another logbook has been opened.',
  'batch.stopped': '{{label}} stopped part-way',
  'batch.review': 'Review',
  'batch.resumableHint': 'Some of the entries were changed, and the rest were not.',
  'batch.stoppedHint': 'What was saved is in your logbook. Start it again to add the rest.',
  'batch.finish': 'Finish it',
  'batch.keep': 'Keep it as it is',
  'batch.undo': 'Undo it',
} as const;
