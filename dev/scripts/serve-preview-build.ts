import { createServer } from 'node:http';

import serveDirectory from 'serve-handler';

const port = Number(process.argv[2]);

createServer((request, response) =>
  serveDirectory(request, response, {
    public: 'build/preview',
    etag: true,
    rewrites: [{ source: '**', destination: '/index.html' }],
  }),
).listen(port, 'localhost');
