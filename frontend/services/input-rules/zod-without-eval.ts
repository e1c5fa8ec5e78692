import { config } from 'zod';

// Zod otherwise tries `new Function`, which the page's content policy forbids. This must run before any schema is made.
config({ jitless: true });
