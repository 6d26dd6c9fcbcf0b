import { lruMemoize } from '@reduxjs/toolkit';
import { index, loaders } from '../../assets/content/loaders';
import type { ContentSource } from './catalogue';

/** Enough for the areas of the longest exam or review. */
const PARTS_KEPT = 24;

const parse = lruMemoize(JSON.parse, { maxSize: PARTS_KEPT });

async function loadPart<Part>(name: string): Promise<Part> {
  return parse((await loaders[name]()).default.json);
}

export const bundledContent: ContentSource = {
  index,
  loadArea: loadPart,
  loadExamForms: loadPart,
  loadTitles: () => loadPart('titles'),
};
