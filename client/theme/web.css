/*
 * What React Native Web gives a View and a Text, for the plain elements of components/ui. `:where` lets any class win.
 * Texts and icons are not positioned, since a layer for each slows painting.
 */
:where(.box) {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.words) {
  display: inline;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.words .words) {
  white-space: inherit;
}

:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* The font joins an icon's name into its picture. As generated content, the name is not found, copied or read aloud. */
.glyph {
  flex: none;
  width: 1em;
  height: 1em;
  overflow: hidden;
  font-family: MaterialIcons;
  line-height: 1;
  white-space: nowrap;
}

.glyph::before {
  content: attr(data-name);
}

/* On paper, a screen that calls usePrintLayout is its `printed` element alone, at full length and in light colours. */
.paper-only {
  display: none;
}

@media print {
  .prints body :not(:has(.printed), .printed, .printed *),
  .printed .screen-only {
    display: none !important;
  }

  .prints,
  .prints :has(.printed) {
    position: static !important;
    display: block !important;
    height: auto !important;
    overflow: visible !important;
    background: none !important;
    color-scheme: light !important;
    transform: none !important;
  }

  .printed {
    --card: #f6f6f9;
    --field: #f6f6f9;
    --hairline: #dedee3;
    --track: #d5d5db;
    --ink: #000000;
    --muted: #555555;
    --link: #025ead;
    --danger: #b83030;
    print-color-adjust: exact;
  }

  .printed .paper-only {
    display: block;
  }

  .printed .unbroken {
    break-inside: avoid;
  }
}
