import {createAvatar} from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import {renderAsync} from '@resvg/resvg-js';
import {Type} from 'typebox';
import type {DevRoutes} from '../control/devPlugin.ts';

// Portraits are the Notionists set by Zoish (CC0 1.0), through DiceBear.

const PORTRAIT_SIZE_PX = 480;
const BACKGROUND_COLORS = [
  'c7d7fe',
  'fde3b8',
  'c9efd8',
  'fbd0d9',
  'e1d5fb',
  'c5ecf6',
];

export function getPortraitPath(name: string): string {
  return `/dev/portraits/${encodeURIComponent(name)}.png`;
}

/** PNG, because React Native's Image cannot show SVG. */
async function renderPortrait(name: string): Promise<Buffer> {
  const avatar = createAvatar(notionists, {
    seed: name,
    size: PORTRAIT_SIZE_PX,
    backgroundColor: BACKGROUND_COLORS,
    beardProbability: 0,
    gestureProbability: 0,
    bodyIconProbability: 0,
  });
  const image = await renderAsync(avatar.toString(), {
    font: {loadSystemFonts: false},
  });
  return image.asPng();
}

export const portraitRoutes: DevRoutes = async app => {
  app.get(
    '/portraits/:name.png',
    {
      helmet: {crossOriginResourcePolicy: {policy: 'cross-origin'}},
      schema: {params: Type.Object({name: Type.String()})},
    },
    async ({params}, reply) =>
      reply
        .type('image/png')
        .header('cache-control', 'max-age=86400')
        .send(await renderPortrait(params.name)),
  );
};
