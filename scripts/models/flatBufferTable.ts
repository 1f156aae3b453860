import { ByteBuffer } from 'flatbuffers';

/** Reads a FlatBuffers table by field index, without generated code. An absent field reads as 0 or empty. */
export class FlatBufferTable {
  private constructor(
    private readonly buffer: ByteBuffer,
    private readonly position: number,
  ) {}

  static readRoot(bytes: Uint8Array): FlatBufferTable {
    const buffer = new ByteBuffer(bytes);
    return new FlatBufferTable(buffer, buffer.__indirect(0));
  }

  getInt8(fieldIndex: number): number {
    const position = this.findField(fieldIndex);
    return position ? this.buffer.readInt8(position) : 0;
  }

  getInt32(fieldIndex: number): number {
    const position = this.findField(fieldIndex);
    return position ? this.buffer.readInt32(position) : 0;
  }

  getTable(fieldIndex: number): FlatBufferTable | undefined {
    const position = this.findField(fieldIndex);
    return position ? this.readTable(position) : undefined;
  }

  getBytes(fieldIndex: number): Uint8Array {
    const { start, length } = this.findVector(fieldIndex);
    return this.buffer.bytes().subarray(start, start + length);
  }

  getInt32Vector(fieldIndex: number): number[] {
    return this.listWordPositions(fieldIndex).map((position) => this.buffer.readInt32(position));
  }

  getTableVector(fieldIndex: number): FlatBufferTable[] {
    return this.listWordPositions(fieldIndex).map((position) => this.readTable(position));
  }

  private readTable(offsetPosition: number): FlatBufferTable {
    return new FlatBufferTable(this.buffer, this.buffer.__indirect(offsetPosition));
  }

  private findField(fieldIndex: number): number | undefined {
    const offset = this.buffer.__offset(this.position, 4 + 2 * fieldIndex);
    return offset === 0 ? undefined : this.position + offset;
  }

  private findVector(fieldIndex: number): { start: number; length: number } {
    const position = this.findField(fieldIndex);
    return position
      ? { start: this.buffer.__vector(position), length: this.buffer.__vector_len(position) }
      : { start: 0, length: 0 };
  }

  private listWordPositions(fieldIndex: number): number[] {
    const { start, length } = this.findVector(fieldIndex);
    return Array.from({ length }, (_, index) => start + 4 * index);
  }
}
