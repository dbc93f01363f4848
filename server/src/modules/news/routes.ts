import type {Route} from '../../http/route.js';

export const newsRoutes: Route[] = [];
