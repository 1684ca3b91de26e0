import type { PackageTools } from '@handfast/core/checker/check-package';
import { sha256 } from '../secrets';
import { verifyAssertion } from './assertion';
import { readCertificate } from './certificate';

export const packageTools: PackageTools = { sha256, verifyAssertion, readCertificate };
