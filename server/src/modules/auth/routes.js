import { Router } from 'express';

import { createActivationRoutes } from './pages/activationRoutes.js';
import { assetRoutes } from './pages/assetRoutes.js';
import { createAuthorizeRoutes } from './pages/authorizeRoutes.js';
import { createPageMiddleware, handlePageError } from './pages/pageMiddleware.js';
import { createSignInLimiters } from './pages/signInLimiters.js';
import { createTokenRoutes } from './tokenRoutes.js';
import { forbidCaching } from '../../http/forbidCaching.js';

const PAGE_PATHS = ['/authorize', '/activate'];

/** The routes under `/auth`. None of them needs an access token. */
export function createAuthRoutes(dependencies) {
  const router = Router();
  const limiters = createSignInLimiters();

  router.use('/assets', assetRoutes);
  router.use(forbidCaching, createTokenRoutes(dependencies));

  router.use(PAGE_PATHS, createPageMiddleware(dependencies.config));
  router.use(createAuthorizeRoutes(dependencies, limiters));
  router.use(createActivationRoutes(dependencies, limiters));
  router.use(PAGE_PATHS, handlePageError);
  return router;
}
