import { readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { PREVIEW_URL } from './previewAddress';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

interface Route {
  contentType: string;
  readBody: () => string;
}

function createFileRoute(fileName: string, contentType: string): Route {
  const filePath = path.join(__dirname, 'public', fileName);
  return { contentType, readBody: () => readFileSync(filePath, 'utf8') };
}

/** Serves the preview's pages, and the value of `getStatus` as JSON. Metro serves the rest. */
export function createPageMiddleware(getStatus: () => object): Middleware {
  const routes: Record<string, Route> = {
    '/': createFileRoute('index.html', 'text/html'),
    '/phone.html': createFileRoute('phone.html', 'text/html'),
    '/fonts.css': createFileRoute('fonts.css', 'text/css'),
    '/page.css': createFileRoute('page.css', 'text/css'),
    '/controls.css': createFileRoute('controls.css', 'text/css'),
    '/panel.css': createFileRoute('panel.css', 'text/css'),
    '/status.json': {
      contentType: 'application/json',
      readBody: () => JSON.stringify(getStatus()),
    },
  };

  return (request, response, next) => {
    const route = routes[new URL(request.url ?? '/', PREVIEW_URL).pathname];
    if (route) {
      response.setHeader('Content-Type', `${route.contentType}; charset=utf-8`);
      response.end(route.readBody());
    } else {
      next();
    }
  };
}
