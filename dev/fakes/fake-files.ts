export class FakeFiles {}
