import {seedGeneratedPeople} from '../../dev/samples/people';

seedGeneratedPeople('jest');
