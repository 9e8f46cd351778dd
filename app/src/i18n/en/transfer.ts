export const transfer = {
  'import.title': 'Import a logbook',
  'import.intro.title': 'Bring your logbook with you',
  'import.intro.message':
    'Choose a CSV file from myFlightradar24, OpenFlights, Flighty, this app or your own spreadsheet. You see a preview before anything is added.',
  'import.choose': 'Choose a file',
  'import.chooseAnother': 'Choose another file',
  'import.task.reading': 'Reading the file…',
  'import.task.importing': 'Adding the entries…',
  'import.task.undoing': 'Removing the entries…',

  'import.count.new': 'New',
  'import.count.there': 'Already there',
  'import.count.unusable': 'Not usable',
  'import.add': { one: 'Import {{count}} entry', other: 'Import {{count}} entries' },
  'import.nothingNew': 'There is nothing new to import from this file.',
  'import.stopped': {
    one: 'The import stopped after {{count}} entry. Import again to add the rest, with no duplicates.',
    other:
      'The import stopped after {{count}} entries. Import again to add the rest, with no duplicates.',
  },
  'import.freeLimit':
    'A free logbook holds {{limit}} entries, so the first {{room}} of these {{count}} fit. With Pro, import the file again to add the rest.',
  'import.freeFull': 'A free logbook holds {{limit}} entries, and yours is full.',
  'import.backupUnread':
    'Your backup has not been read yet. Rows that are already in it would be added twice, so let it sync first.',
  'import.fromFleets': {
    one: '{{count}} entry takes a missing airline or type from today’s fleet lists. Aircraft change airlines, so check it if it is old.',
    other:
      '{{count}} entries take a missing airline or type from today’s fleet lists. Aircraft change airlines, so check the old ones.',
  },
  'import.wordsKept': {
    one: '{{count}} entry has a place, type or other detail that is unlisted or unclear. Your own words are kept in its notes.',
    other:
      '{{count}} entries have a place, type or other detail that is unlisted or unclear. Your own words are kept in their notes.',
  },

  'import.dates.ask': 'Which date is {{text}}?',
  'import.dates.askHint': 'The file does not say. Your answer applies to all of its dates.',
  'import.dates.read': '{{text}} is read as',
  'import.sample': 'First new entries',
  'import.columns': 'Columns',
  'import.columns.none': 'Not in the file',
  'import.columns.unnamed': 'Column {{number}}',
  'import.columns.search': 'Search columns',
  'import.columns.pick': 'Column for: {{field}}',
  'import.field.registration': 'Registration',
  'import.field.date': 'Date',
  'import.field.time': 'Time',
  'import.field.kind': 'Spotted or flown',
  'import.field.airline': 'Airline',
  'import.field.type': 'Aircraft type',
  'import.field.airport': 'Airport',
  'import.field.origin': 'From',
  'import.field.destination': 'To',
  'import.field.flightNumber': 'Flight number',
  'import.field.notes': 'Notes',
  'import.field.constructionNumber': 'Construction number',
  'import.field.markings': 'Markings',
  'import.field.placeName': 'Place name',

  'import.problems': 'Rows that are not usable',
  'import.problems.line': 'Line {{line}}',
  'import.problems.more':
    'And {{count}} more. The saved file lists them all, each with its reason.',
  'import.problems.save': 'Save these rows to fix',

  'import.done': { one: '{{count}} entry imported', other: '{{count}} entries imported' },
  'import.done.from': 'From {{file}}.',
  'import.done.leftOut': 'From {{file}}. Another {{count}} did not fit in a free logbook.',
  'import.done.open': 'Open the logbook',
  'import.undo': 'Undo the import',
  'import.undo.title': 'Undo the import?',
  'import.undo.message': {
    one: 'Its {{count}} entry moves to Recently deleted, with any changes made since.',
    other: 'Its {{count}} entries move to Recently deleted, with any changes made since.',
  },

  'export.title': 'Export the logbook',
  'export.intro': { one: '{{count}} entry to export', other: '{{count}} entries to export' },
  'export.message':
    'You get one CSV file that opens in any spreadsheet and can be imported again. It has everything but the photos.',
  'export.backupUnread': 'Your backup has not been read yet, so the file would lack what is in it.',
  'export.action': 'Export as CSV',
  'export.empty': 'Nothing to export yet',
  'export.emptyHint': 'Log an aircraft first, or import a logbook that you already have.',
} as const;
