/** A table of the panel's database: ids count up and are never used twice. */
export class Rows<Row extends { id: number }> {
  /** Oldest first. */
  all: Row[] = [];
  private lastId = 0;

  add(fields: Omit<Row, 'id'>): Row {
    this.lastId += 1;
    const row = { id: this.lastId, ...fields } as Row;
    this.all.push(row);
    return row;
  }

  /** Takes the id as a call gives it, too. */
  get(id: number | string): Row | undefined {
    return this.all.find((row) => row.id === Number(id));
  }

  remove(id: number | string): void {
    this.all = this.all.filter((row) => row.id !== Number(id));
  }
}
