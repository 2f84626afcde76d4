import {
  Bind,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { TypedBody, TypedQuery, UuidParam } from '../common/http/parameter-decorators';
import { PageQueryDto } from '../common/pagination';
import { BlocksService } from './blocks.service';
import { BlockDto, BlockPageDto, CreateBlockDto } from './dto/block.dto';

@Controller('blocks')
@Dependencies(BlocksService)
export class BlocksController {
  constructor(blocksService) {
    this.blocksService = blocksService;
  }

  @Get()
  @ApiOkResponse({ type: BlockPageDto })
  @Bind(TypedQuery(PageQueryDto))
  listBlocks(pageQueryDto) {
    return this.blocksService.listBlocks(pageQueryDto);
  }

  @Post()
  @ApiCreatedResponse({ type: BlockDto })
  @Bind(TypedBody(CreateBlockDto))
  createBlock(createBlockDto) {
    return this.blocksService.createBlock(createBlockDto);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  @Bind(UuidParam('id'))
  deleteBlock(blockId) {
    return this.blocksService.deleteBlock(blockId);
  }
}
