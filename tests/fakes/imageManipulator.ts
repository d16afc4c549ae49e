import type * as Real from 'expo-image-manipulator';
import { CREST } from '../builders';
import { contentsOf, leaveInCache } from './fileSystem';
import { coded, phone, type Size } from './phone';

export const SaveFormat = { PNG: 'png', JPEG: 'jpeg', WEBP: 'webp' } satisfies {
  [Name in keyof typeof Real.SaveFormat]: `${(typeof Real.SaveFormat)[Name]}`;
};

/** Holds native memory until it is released, and is useless after that. */
class SharedObject {
  constructor() {
    phone.unreleased.add(this);
  }

  release(): void {
    phone.unreleased.delete(this);
  }

  protected mustBeHeld(): void {
    if (!phone.unreleased.has(this)) throw coded('ERR_USING_RELEASED_SHARED_OBJECT');
  }
}

class Image
  extends SharedObject
  implements Pick<Real.ImageRef, 'width' | 'height' | 'saveAsync' | 'release'>
{
  readonly width: number;
  readonly height: number;

  constructor({ width, height }: Size) {
    super();
    this.width = width;
    this.height = height;
  }

  async saveAsync({ format, base64 }: Real.SaveOptions = {}): Promise<Real.ImageResult> {
    await Promise.resolve();
    this.mustBeHeld();
    const { width, height } = this;
    phone.savedImages.push({ width, height, format: format ?? SaveFormat.JPEG });
    const bytes = Buffer.from(CREST.split(',')[1]!, 'base64');
    const uri = leaveInCache('ImageManipulator', 'png', bytes);
    return { uri, width, height, base64: base64 ? bytes.toString('base64') : undefined };
  }
}

async function decode(uri: string): Promise<Size> {
  // It reads late, so a file that is deleted too soon is missed.
  await Promise.resolve();
  phone.decodes++;
  const photo = JSON.parse(contentsOf(uri).toString()) as typeof phone.nextPhoto;
  if (typeof photo === 'string' || !photo) throw coded('ERR_IMAGE_LOADING_FAILED');
  return photo;
}

type RealContext = Real.ImageManipulatorContext;

class Context extends SharedObject implements Pick<RealContext, 'release'> {
  private size: Promise<Size>;

  constructor(uri: string) {
    super();
    this.size = decode(uri);
  }

  resize(...[{ width, height }]: Parameters<RealContext['resize']>): this {
    this.mustBeHeld();
    this.size = this.size.then((was) => ({
      width: width ?? Math.round((was.width * height!) / was.height),
      height: height ?? Math.round((was.height * width!) / was.width),
    }));
    return this;
  }

  async renderAsync(..._: Parameters<RealContext['renderAsync']>): Promise<Image> {
    this.mustBeHeld();
    return new Image(await this.size);
  }
}

export const ImageManipulator = {
  manipulate(...[source]: Parameters<typeof Real.ImageManipulator.manipulate>): Context {
    if (typeof source !== 'string') throw new Error('This fake reads only files');
    return new Context(source);
  },
};
