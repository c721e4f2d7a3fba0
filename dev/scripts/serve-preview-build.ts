import { createServer } from 'node:http';

import serveDirectory from 'serve-handler';

const port = Number(process.argv[2]);

createServer((request, response) =>
  serveDirectory(request, response, {
    public: 'build/preview',
    // Like a phone's bundle, these files are local after the first load.
    headers: [
      { source: '**/*.{js,ttf,wasm}', headers: [{ key: 'Cache-Control', value: 'max-age=3600' }] },
    ],
    rewrites: [{ source: '**', destination: '/index.html' }],
  }),
).listen(port, 'localhost');
