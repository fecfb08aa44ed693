import { createStore } from 'zustand/vanilla';
import type { LibraryFiles } from './ports';

export const LIBRARY_FOLDER = 'library';
const KEPT_FOLDER = `${LIBRARY_FOLDER}/kept`;

/** iOS plays a file only if its name says that it is a video. */
const ENDINGS = { original: 'original.mp4', viewing: 'viewing.mp4', poster: 'poster.jpg' } as const;
export type Variant = keyof typeof ENDINGS;
export const VARIANTS = Object.keys(ENDINGS) as Variant[];

/** The size of each file that is held for one video. */
export type Holding = Partial<Record<Variant, number>>;

export const heldBytes = (holding: Holding = {}): number =>
  Object.values(holding).reduce((sum, size) => sum + size, 0);

export const playableVariant = (holding: Holding = {}): Variant | undefined =>
  (['viewing', 'original'] as const).find((variant) => holding[variant] !== undefined);

/** The whole files that the library holds. The folder is the only record of them. */
export class Shelf {
  readonly state = createStore<{ held: ReadonlyMap<string, Holding> }>(() => ({ held: new Map() }));

  constructor(private readonly files: LibraryFiles) {}

  async load(): Promise<void> {
    const held = new Map<string, Holding>();
    const look = async (name: string): Promise<void> => {
      const variant = VARIANTS.find((each) => name.endsWith(ENDINGS[each]));
      const size = await this.files.size(`${KEPT_FOLDER}/${name}`);
      const id = name.slice(0, name.indexOf('.'));
      if (variant && size) held.set(id, { ...held.get(id), [variant]: size });
    };
    await Promise.all((await this.files.list(KEPT_FOLDER)).map(look));
    this.state.setState({ held });
  }

  of(id: string): Holding {
    return this.state.getState().held.get(id) ?? {};
  }

  pathOf(id: string, variant: Variant): string {
    return `${KEPT_FOLDER}/${id}.${ENDINGS[variant]}`;
  }

  async uri(id: string, variant: Variant): Promise<string | undefined> {
    return this.of(id)[variant] ? this.files.uri(this.pathOf(id, variant)) : undefined;
  }

  /** Notes a file that has been moved to its path. */
  add(id: string, variant: Variant, size: number): void {
    this.set(id, { ...this.of(id), [variant]: size });
  }

  async remove(id: string, variant: Variant): Promise<void> {
    const { [variant]: size, ...rest } = this.of(id);
    if (size === undefined) return;
    await this.files.remove(this.pathOf(id, variant));
    this.set(id, rest);
  }

  private set(id: string, holding: Holding): void {
    const held = new Map(this.state.getState().held);
    if (Object.keys(holding).length > 0) held.set(id, holding);
    else held.delete(id);
    this.state.setState({ held });
  }
}
