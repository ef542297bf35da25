import { exitUnlessServerPackagesExist } from './accountServer';

exitUnlessServerPackagesExist();
