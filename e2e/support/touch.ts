import type { CDPSession, Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 8;

export interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** One touch point, sent through the browser's input pipeline so that it also scrolls. */
export class TouchPointer {
  private constructor(
    private readonly session: CDPSession,
    private position: Point,
  ) {}

  static async pressAt(page: Page, position: Point): Promise<TouchPointer> {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
    return new TouchPointer(session, position);
  }

  async moveTo(destination: Partial<Point>): Promise<void> {
    const start = this.position;
    const end = { ...start, ...destination };
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      const point = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await this.session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [point],
      });
    }
    this.position = end;
  }

  async release(): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
