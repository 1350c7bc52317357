import { webcrypto } from 'node:crypto';
import { nobleCryptography } from '../../src/platform/noble-cryptography';
import { webCryptography } from '../../src/platform/web-cryptography';
import { cryptographyContract } from './cryptography';

const web = webCryptography(webcrypto);

describe('WebCrypto', () => cryptographyContract(web));
describe('noble', () => cryptographyContract(nobleCryptography(web)));
