import { Decoration, MatchDecorator, ViewPlugin, WidgetType } from '@codemirror/view';

import { showStrayBytes, strayByte } from '../../utils/strayBytes';

class ByteWidget extends WidgetType {
  constructor(readonly label: string) {
    super();
  }

  override eq(other: ByteWidget) {
    return other.label === this.label;
  }

  toDOM() {
    return Object.assign(document.createElement('span'), {
      className: 'cm-specialChar',
      textContent: this.label,
    });
  }
}

const decorator = new MatchDecorator({
  regexp: new RegExp(strayByte, 'gu'),
  decoration: ([character]) => Decoration.replace({ widget: new ByteWidget(showStrayBytes(character)) }),
});

/** Draws each byte that the file's encoding cannot explain by its number. */
export const strayBytes = ViewPlugin.define(
  (view) => ({
    decorations: decorator.createDeco(view),
    update(update) {
      this.decorations = decorator.updateDeco(update, this.decorations);
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);
