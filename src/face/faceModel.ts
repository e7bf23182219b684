/** Stored with each template. Change it with the embedding model or its alignment, which invalidates templates. */
export const FACE_MODEL_ID = 'dlib-resnet-v1';

export const EMBEDDING_LENGTH = 128;

export const ENROLMENT_VECTOR_COUNT = 5;
