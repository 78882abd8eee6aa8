import express, { Router } from 'express';
import { fileURLToPath } from 'node:url';

const ASSETS_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));
const FONT_DIRECTORY = fileURLToPath(
  new URL('.', import.meta.resolve('@fontsource-variable/inter/index.css')),
);

export const assetRoutes = Router();

assetRoutes.use('/inter', express.static(FONT_DIRECTORY, { maxAge: '30d' }));
assetRoutes.use(express.static(ASSETS_DIRECTORY));
