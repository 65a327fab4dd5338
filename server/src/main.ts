import { serve } from './serve.ts';

await serve(process.env, { lanAddress: process.env.VITRINE_LAN_ADDRESS });
